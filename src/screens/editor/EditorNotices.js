import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { errorMessage, Notice, showError } from '../../components';
import { buzz } from '../../device/haptics';
import { translateItemName } from '../../domain/catalog/translate';
import { t } from '../../domain/language';
import { areItemsLocked } from '../../domain/records/signedDocuments';
import { hasUnsavedWork } from '../../domain/inventory/itemForm';
import { tagRange } from '../../domain/inventory/wording';
import { fieldsOfCode } from '../../store/actions/items';
import { useWorkspace } from '../../store/workspace';

const EditorNotices = ({ job, item, scanned, editor, state }) => {
  const { form, undone, error, draftError, wasRestored, tagNotice } = state;
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const [failure, setFailure] = useState(null);
  const shipmentId = job.shipment.id;
  const isNew = !item;

  // A code from the Scan tab is used once.
  useEffect(() => {
    if (isNew && scanned) {
      navigation.setParams({ scanned: undefined });
      fieldsOfCode(workspace, shipmentId, scanned).then(
        editor.change,
        showError,
      );
    }
  }, [isNew, scanned, navigation, workspace, shipmentId, editor]);

  const addWithScanned = () =>
    fieldsOfCode(workspace, shipmentId, scanned).then(
      () => navigation.setParams({ itemId: undefined }),
      problem => {
        buzz('error');
        setFailure(errorMessage(problem));
      },
    );

  return (
    <>
      {failure && <Notice tone="error" message={failure} />}
      {item && scanned && !failure ? (
        <Notice
          tone="neutral"
          icon="barcode-scan"
          message={t('Scanned {code}', { code: scanned })}
          action={{ label: t('Add item'), onPress: addWithScanned }}
        />
      ) : null}
      {tagNotice && (
        <Notice
          tone="success"
          message={tagNotice.message}
          action={{
            label: t('Undo'),
            onPress: () =>
              tagNotice.undo().then(() => editor.showTagNotice(null)),
          }}
        />
      )}
      {isNew && undone && (
        <Notice
          tone="neutral"
          icon="undo"
          message={t('Removed {tags} {name}', {
            tags: tagRange(undone.items),
            name: translateItemName(undone.name),
          })}
          action={{ label: t('Redo'), onPress: editor.redo }}
        />
      )}
      {wasRestored && hasUnsavedWork(form) && (
        <Notice icon="history" message={t('This draft is not saved yet.')} />
      )}
      {error?.code === 'roll_ended' && (
        <Notice
          tone="warning"
          message={t('Not saved yet: the roll had too few tags left.')}
        />
      )}
      {draftError && (
        <Notice
          tone="error"
          title={t('The draft is not being kept')}
          message={errorMessage(draftError)}
        />
      )}
      {areItemsLocked(job) && (
        <Notice
          tone="warning"
          icon="lock-outline"
          message={t(
            'The inventory is signed. A change becomes an exception record.',
          )}
        />
      )}
    </>
  );
};

export default EditorNotices;
