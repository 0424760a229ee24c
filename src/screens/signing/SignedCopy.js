import { Card, errorMessage, Notice } from '../../components';
import { describeCustomerCopy } from '../../domain/documents/customerCopy';
import { phrase } from '../../domain/documents/phrase';
import { createSpeaker } from '../../domain/documents/speaker';
import { t } from '../../domain/language';
import { makeCustomerLink } from '../../store/actions/customerCopy';
import { useAsync } from '../../store/useAsync';
import CustomerLink from '../paperwork/CustomerLink';

// Shows a customer who has just signed `documents` the way to her copy.
const SignedCopy = ({ job, documents }) => {
  const copy = describeCustomerCopy(job);
  const isHers = Boolean(
    copy?.documents.some(({ id }) => id === documents[0].id),
  );
  const { error, reload } = useAsync(isHers ? makeCustomerLink : null, [
    job.shipment.id,
  ]);
  if (error) {
    return (
      <Notice
        tone="error"
        title={t('The signatures are saved, but the link could not be made')}
        message={errorMessage(error)}
        action={{ label: t('Try again'), onPress: reload }}
      />
    );
  }
  return isHers && copy.link ? (
    <Card
      title={createSpeaker({ language: copy.language })(phrase('copy.yours'))}
    >
      <CustomerLink job={job} copy={copy} />
    </Card>
  ) : null;
};

export default SignedCopy;
