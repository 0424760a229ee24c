import { useState } from 'react';
import { ConfirmDialog, Notice, PillButton } from '../../components';
import { counted } from '../../domain/plural';
import { useSession } from '../../store/session';
import { useUnsentWork } from '../../store/syncStatus';

const SignOut = () => {
  const { signOut } = useSession();
  const { changes, refused, photos, pdfs } = useUnsentWork();
  const [isAsking, setAsking] = useState(false);
  const unsent = [
    [changes + refused, 'change'],
    [photos, 'photo'],
    [pdfs, 'PDF'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, thing]) => counted(count, thing));

  return (
    <>
      <PillButton
        label="Sign out"
        icon="logout"
        variant="outline"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        title="Sign out?"
        message="You will need a signal and your password to sign in again."
        confirmLabel={unsent.length > 0 ? 'Sign out anyway' : 'Yes, sign out'}
        danger={unsent.length > 0}
        onConfirm={signOut}
        onClose={() => setAsking(false)}
      >
        {unsent.length > 0 && (
          <Notice
            tone="warning"
            title={`Not sent yet: ${unsent.join(', ')}`}
            message="This work stays on the phone. Nobody else gets it until you sign in here again."
          />
        )}
      </ConfirmDialog>
    </>
  );
};

export default SignOut;
