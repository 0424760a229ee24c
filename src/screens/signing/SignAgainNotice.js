import { Notice } from '../../components';
import { phrase } from '../../domain/documents/phrase';

const SignAgainNotice = ({ reading }) => {
  const [signed] = reading.state.signings;
  return signed ? (
    <Notice
      tone="warning"
      message={reading.say(
        phrase('remark.signAgain', { name: signed.signerName }),
      )}
    />
  ) : null;
};

export default SignAgainNotice;
