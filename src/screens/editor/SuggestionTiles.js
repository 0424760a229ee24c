import { useDeferredValue, useEffect, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Row, Tile } from '../../components';
import { translateShortName } from '../../domain/catalog/translate';
import { withEntry, withoutKind } from '../../domain/inventory/itemForm';
import { tilesFor } from '../../domain/inventory/suggestions';
import { t } from '../../domain/language';
import { size, space } from '../../theme';

const GAP = 6;
// Part of the next column shows, as a sign that the tiles scroll.
const PEEK = 26;
const LEAST_WIDTH = 104;
const TALL_SCREEN = 720;

const SAME_AGAIN = { id: 'again' };

const EntryTile = ({ entry, label, selected, change, style }) => (
  <Tile
    label={label ?? translateShortName(entry)}
    icon={entry.icon}
    selected={selected}
    style={style}
    onPress={() =>
      change(now => (selected ? withoutKind(now) : withEntry(now, entry)))
    }
  />
);

// The first screenful reads across, and the rest goes on column by column.
const arrangeInRows = (tiles, rows, columns) =>
  Array.from({ length: rows }, (_, row) =>
    tiles.filter(
      (tile, at) =>
        (at < rows * columns ? Math.floor(at / columns) : at % rows) === row,
    ),
  );

const SuggestionTiles = ({ form, catalog, picks, change, onSameAgain }) => {
  const window = useWindowDimensions();
  const scroller = useRef(null);
  // A room that a tile has just filled in must not move that tile.
  const room = form.roomIsGuess ? '' : form.room;
  const { catalogItemId, last } = form;
  const canRepeat = Boolean(last) && form.name === '';

  useEffect(() => {
    scroller.current.scrollTo({ x: 0, animated: false });
  }, [room, last]);

  const across = Math.min(window.width, size.readable) - space.md - PEEK;
  const columns = Math.max(3, Math.floor(across / (LEAST_WIDTH + GAP)));
  const width = across / columns - GAP;
  const rows = window.height < TALL_SCREEN ? 2 : 3;

  const style = [styles.tile, { width }];
  const [carton] = catalog.cartonSizes;
  const tiles = [
    SAME_AGAIN,
    carton,
    ...tilesFor(room, picks, catalog.findEntry),
  ].filter(Boolean);
  // Those out of sight follow once the screen is up.
  const shown = useDeferredValue(tiles.length, rows * (columns + 1));
  const grid = arrangeInRows(tiles.slice(0, shown), rows, columns);

  const renderTile = entry =>
    entry === SAME_AGAIN ? (
      <Tile
        key={entry.id}
        label={t('Same again')}
        icon="repeat"
        disabled={!canRepeat}
        style={style}
        onPress={onSameAgain}
      />
    ) : (
      <EntryTile
        key={entry.id}
        entry={entry}
        label={entry === carton ? t('New carton') : undefined}
        selected={entry.id === catalogItemId}
        change={change}
        style={style}
      />
    );

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="group"
      aria-label={t('Suggestions')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <View style={styles.rows}>
        {grid.map((inRow, row) => (
          <Row key={row} top gap={GAP}>
            {inRow.map(renderTile)}
          </Row>
        ))}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -space.md },
  rows: { gap: GAP, paddingHorizontal: space.md },
  tile: { flex: 0, flexBasis: 'auto', flexShrink: 0 },
});

export default SuggestionTiles;
