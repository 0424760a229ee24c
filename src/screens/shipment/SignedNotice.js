import { Notice } from '../../components';

const SignedNotice = ({ shipment }) =>
  shipment.signed ? (
    <Notice
      icon="lock-outline"
      message="The signed copy stays as it is. An item whose room changes gets an exception record."
    />
  ) : null;

export default SignedNotice;
