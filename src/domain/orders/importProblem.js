// As the command line and the admin’s screen both show it.
export const describeProblem = ({ line, message }) =>
  line ? `Line ${line}: ${message}` : message;
