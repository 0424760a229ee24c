import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, readableWidth, size, space } from '../theme';
import AppText from './AppText';
import BrandRow from './BrandRow';
import IconButton from './IconButton';
import { useTranslator } from './language';
import LinkButton from './LinkButton';

const Header = ({ title, brand, userName, onBack, actions = [] }) => {
  const t = useTranslator();
  const { top, left, right } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  return (
    <View>
      <View style={[styles.brand, sides, { paddingTop: top }]}>
        {brand && <BrandRow userName={userName} />}
      </View>
      <View style={[styles.bar, sides]}>
        <View style={styles.row}>
          {onBack && (
            <IconButton
              icon="arrow-left"
              label={t('Back')}
              color={colors.onDark}
              onPress={onBack}
            />
          )}
          <AppText
            role="heading"
            variant="title"
            color={colors.onDark}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            style={[styles.title, !onBack && styles.firstTitle]}
          >
            {title}
          </AppText>
          {actions
            .filter(Boolean)
            .map(({ showLabel, ...action }) =>
              showLabel ? (
                <LinkButton
                  key={action.label}
                  color={colors.onDark}
                  maxFontSizeMultiplier={1.2}
                  style={styles.labelled}
                  {...action}
                />
              ) : (
                <IconButton
                  key={action.label}
                  color={colors.onDark}
                  {...action}
                />
              ),
            )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  brand: { backgroundColor: colors.navy },
  bar: { backgroundColor: colors.slate },
  row: {
    ...readableWidth,
    minHeight: size.footer,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  title: { flex: 1, paddingVertical: space.xs },
  firstTitle: { paddingLeft: space.md },
  labelled: { maxWidth: '50%', paddingHorizontal: space.md },
});

export default Header;
