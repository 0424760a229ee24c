import { AppText } from '../../components';
import { useShownLanguage, useTranslator } from '../../components/language';
import { getAppLanguage } from '../../domain/documents/speaker';
import { describePhotosElsewhere } from '../../store/actions/absentPhotos';
import { selectMediaRevision } from '../../store/selectors';
import { useAsync } from '../../store/useAsync';
import { useSelected } from '../../store/workspace';

const AbsentPhotoNote = ({ photos }) => {
  const t = useTranslator();
  // Whose phone has them is worked out in the crew's language.
  const isCrewLanguage = useShownLanguage() === getAppLanguage();
  const { data } = useAsync(
    describePhotosElsewhere,
    photos.map(photo => photo.id),
    { refreshOn: useSelected(selectMediaRevision) },
  );
  return data?.length > 0 ? (
    <AppText variant="label">
      {isCrewLanguage
        ? data.join(' ')
        : t('Not every photo is on this phone yet.')}
    </AppText>
  ) : null;
};

export default AbsentPhotoNote;
