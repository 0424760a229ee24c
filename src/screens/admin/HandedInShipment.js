import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Divider, LinkButton, Notice } from '../../components';
import { plural, t } from '../../domain/language';
import { space } from '../../theme';

const SHOWN_AT_FIRST = 5;

const HandedInShipment = ({ work }) => {
  const { number, customerName, signed, changes, changeCount } = work;
  const [isOpen, setOpen] = useState(false);
  const shown = isOpen ? changes : changes.slice(0, SHOWN_AT_FIRST);
  return (
    <View style={styles.shipment}>
      <Divider />
      <AppText variant="strong">
        {number ? `${number} · ${customerName}` : t('Tag rolls and other work')}
      </AppText>
      {signed.map(({ title, details }, at) => (
        <Notice
          key={at}
          tone="warning"
          icon="file-sign"
          title={title}
          message={details.join('\n')}
        />
      ))}
      {shown.map(({ title, details }, at) => (
        <View key={at}>
          <AppText>{title}</AppText>
          {details.length > 0 && (
            <AppText variant="label">{details.join(' · ')}</AppText>
          )}
        </View>
      ))}
      {shown.length < changes.length ? (
        <LinkButton
          label={plural(
            changes.length - shown.length,
            'Show {count} more change',
            'Show {count} more changes',
          )}
          onPress={() => setOpen(true)}
        />
      ) : (
        changeCount > shown.length && (
          <AppText variant="label">
            {plural(
              changeCount - shown.length,
              'Besides these, {count} more change.',
              'Besides these, {count} more changes.',
            )}
          </AppText>
        )
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  shipment: { gap: space.sm },
});

export default HandedInShipment;
