import { AppText } from '../../components';
import { describePhotosElsewhere } from '../../store/actions/absentPhotos';
import { selectMediaRevision } from '../../store/selectors';
import { useAsync } from '../../store/useAsync';
import { useSelected } from '../../store/workspace';

const AbsentPhotoNote = ({ photos }) => {
  const { data } = useAsync(
    describePhotosElsewhere,
    photos.map(photo => photo.id),
    { refreshOn: useSelected(selectMediaRevision) },
  );
  return data?.length > 0 ? (
    <AppText variant="label">{data.join(' ')}</AppText>
  ) : null;
};

export default AbsentPhotoNote;
