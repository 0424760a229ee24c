import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Divider, LinkButton, Notice } from '../../components';
import { counted } from '../../domain/plural';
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
        {number ? `${number} · ${customerName}` : 'Tag rolls and other work'}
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
          label={`Show ${counted(changes.length - shown.length, 'more change')}`}
          onPress={() => setOpen(true)}
        />
      ) : (
        changeCount > shown.length && (
          <AppText variant="label">{`Besides these, ${counted(changeCount - shown.length, 'more change')}.`}</AppText>
        )
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  shipment: { gap: space.sm },
});

export default HandedInShipment;
