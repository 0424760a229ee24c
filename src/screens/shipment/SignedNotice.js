import { Notice } from '../../components';
import { lockingDocuments } from '../../domain/documents';
import { t } from '../../domain/language';

const SignedNotice = ({ job }) =>
  lockingDocuments(job).length > 0 ? (
    <Notice
      icon="lock-outline"
      message={t(
        'The signed copy stays as it is. An item whose room changes gets an exception record.',
      )}
    />
  ) : null;

export default SignedNotice;
