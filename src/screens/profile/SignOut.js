import { useState } from 'react';
import { ConfirmDialog, Notice, PillButton } from '../../components';
import { plural, t } from '../../domain/language';
import { useSession } from '../../store/session';
import { useUnsentWork } from '../../store/syncStatus';

const SignOut = () => {
  const { signOut } = useSession();
  const { changes, rejected, photos, pdfs } = useUnsentWork();
  const [isAsking, setAsking] = useState(false);
  const edits = changes + rejected;
  const unsent = [
    edits > 0 && plural(edits, '{count} change', '{count} changes'),
    photos > 0 && plural(photos, '{count} photo', '{count} photos'),
    pdfs > 0 && plural(pdfs, '{count} PDF', '{count} PDFs'),
  ].filter(Boolean);

  return (
    <>
      <PillButton
        label={t('Sign out')}
        icon="logout"
        variant="outline"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        title={t('Sign out?')}
        message={t(
          'You will need a signal and your password to sign in again.',
        )}
        confirmLabel={
          unsent.length > 0 ? t('Sign out anyway') : t('Yes, sign out')
        }
        danger={unsent.length > 0}
        onConfirm={signOut}
        onClose={() => setAsking(false)}
      >
        {unsent.length > 0 && (
          <Notice
            tone="warning"
            title={t('Not sent yet: {work}', { work: unsent.join(', ') })}
            message={t(
              'This work stays on the phone. Nobody else gets it until you sign in here again.',
            )}
          />
        )}
      </ConfirmDialog>
    </>
  );
};

export default SignOut;
