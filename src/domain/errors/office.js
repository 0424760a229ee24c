export default {
  export_too_large: {
    code: 'too_large',
    message: 'These dates hold more than {most} items. Choose fewer days.',
  },
};
