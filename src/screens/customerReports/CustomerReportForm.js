import { useEffect, useRef, useState } from 'react';
import {
  AppText,
  Card,
  DateField,
  DiscardDialog,
  PillFooter,
  Screen,
  showError,
  showToast,
  TextField,
  useForm,
} from '../../components';
import { t } from '../../domain/language';
import {
  buildBlankReport,
  createReportFormSchema,
} from '../../domain/office/customerReportForm';
import {
  dropReportDraft,
  keepReportDraft,
  logCustomerReport,
} from '../../store/actions/customerReports';
import { useWorkspace } from '../../store/workspace';
import { useToday } from '../../utils/useToday';
import PhotoStrip from '../damage/PhotoStrip';
import usePhotoTaking from '../damage/usePhotoTaking';
import ItemChooser from './ItemChooser';

const CustomerReportForm = ({ job, draft, onClose }) => {
  const workspace = useWorkspace();
  const today = useToday();
  const shipmentId = job.shipment.id;
  const form = useForm(
    createReportFormSchema(today),
    draft ?? buildBlankReport(job.shipment, today),
  );
  const [photos, setPhotos] = useState(draft?.photos ?? []);
  const [isDiscarding, setDiscarding] = useState(false);
  const [isTaking, setTaking] = useState(false);
  const pickedIds = useRef(photos.map(({ id }) => id));
  const { values } = form;
  const isBegun = Boolean(draft) || form.dirty || photos.length > 0;

  // A telephone call may be cut short by Back or a reload.
  useEffect(() => {
    if (isBegun) {
      keepReportDraft(workspace, shipmentId, { ...values, photos }).catch(
        showError,
      );
    }
  }, [workspace, shipmentId, values, photos, isBegun]);

  const { take } = usePhotoTaking({
    ownerKey: `report-${shipmentId}`,
    onPhoto: photo => {
      pickedIds.current.push(photo.id);
      setPhotos(held => [...held, photo]);
    },
    keepDraft: () =>
      keepReportDraft(workspace, shipmentId, { ...values, photos }),
  });

  const addPhotos = source => {
    setTaking(true);
    return take({ source, held: photos.length }).finally(() =>
      setTaking(false),
    );
  };

  const finish = async () => {
    await dropReportDraft(workspace, shipmentId, pickedIds.current);
    onClose();
  };

  const save = async report => {
    await logCustomerReport(workspace, shipmentId, { ...report, photos });
    showToast(t('Report logged'));
    await finish();
  };

  return (
    <Screen
      title={t('Log a report')}
      onBack={onClose}
      footer={
        <PillFooter
          secondary={{
            label: t('Cancel'),
            onPress: () => (isBegun ? setDiscarding(true) : finish()),
          }}
          primary={{
            label: t('Save report'),
            disabled: isTaking,
            onPress: () => form.submit(save)(),
          }}
        />
      }
    >
      <DateField label={t('Reported on')} {...form.field('reportedOn')} />
      <TextField
        label={t('Reported by')}
        kind="name"
        {...form.field('reportedBy')}
      />
      <TextField
        label={t('In their words')}
        multiline
        {...form.field('words')}
      />
      <ItemChooser job={job} {...form.field('itemIds')} />
      <Card title={t('Their photos')}>
        <PhotoStrip
          photos={photos}
          onTake={addPhotos}
          onRemove={photo =>
            setPhotos(photos.filter(({ id }) => id !== photo.id))
          }
        />
      </Card>
      <AppText variant="label">
        {t(
          'This records what they say, and changes no finding or signed document. Once saved it cannot be reworded.',
        )}
      </AppText>
      <DiscardDialog
        visible={isDiscarding}
        onConfirm={finish}
        onClose={() => setDiscarding(false)}
      />
    </Screen>
  );
};

export default CustomerReportForm;
