import { useState } from 'react';
import {
  AppText,
  LinkButton,
  Notice,
  Row,
  ScannerModal,
} from '../../components';
import { t } from '../../domain/language';
import {
  addStickerCode,
  knowsStickerCodes,
} from '../../domain/tags/stickerCodes';
import EntryField from './EntryField';

const describeProgress = stickerCodes =>
  knowsStickerCodes(stickerCodes)
    ? {
        tone: 'success',
        message: t('The app can now read every sticker on this roll.'),
      }
    : {
        message: t(
          'Scan one more sticker, so that the app can work out the rest.',
        ),
      };

// Teaches the app a roll's barcodes. `likelyNo` is the sticker at the roll's loose end.
const StickerTeaching = ({ roll, likelyNo, invitation, onChange }) => {
  const { stickerCodes = [] } = roll;
  const [isScanning, setScanning] = useState(false);
  const [code, setCode] = useState(null);
  const lastNo = stickerCodes[stickerCodes.length - 1]?.tagNo;

  const learn = async typed => {
    await onChange(addStickerCode(roll, code, typed));
    setCode(null);
  };

  return (
    <>
      {code === null && stickerCodes.length > 0 && (
        <Notice {...describeProgress(stickerCodes)} />
      )}
      {code !== null && (
        <>
          <AppText numberOfLines={2}>{t('Scanned {code}', { code })}</AppText>
          <EntryField
            key={code}
            label={t('Number on that sticker')}
            kind="number"
            initial={String(
              lastNo === undefined ? (likelyNo ?? '') : lastNo + 1,
            )}
            button={t('Learn')}
            onEnter={learn}
          />
        </>
      )}
      <Row spread wrap>
        <LinkButton
          icon="barcode-scan"
          label={
            stickerCodes.length > 0 ? t('Scan another sticker') : invitation
          }
          onPress={() => setScanning(true)}
        />
        {stickerCodes.length > 0 && (
          <LinkButton label={t('Forget them')} onPress={() => onChange([])} />
        )}
      </Row>
      <ScannerModal
        visible={isScanning}
        caption={t('Point at a sticker on the roll')}
        manualLabel={t('Its barcode')}
        onCode={setCode}
        onClose={() => setScanning(false)}
      />
    </>
  );
};

export default StickerTeaching;
