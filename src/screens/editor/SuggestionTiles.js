import { useEffect, useMemo, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Row, Tile } from '../../components';
import { withEntry, withoutKind } from '../../domain/inventory/itemForm';
import { tilesFor } from '../../domain/inventory/suggestions';
import { size, space } from '../../theme';

const GAP = 6;
// Part of the next column shows, as a sign that the tiles scroll.
const PEEK = 26;
const LEAST_WIDTH = 104;
const TALL_SCREEN = 720;

const SuggestionTiles = ({ form, catalog, picks, change, onSameAgain }) => {
  const window = useWindowDimensions();
  const scroller = useRef(null);
  // A room that a tile has just filled in must not move that tile.
  const room = form.roomIsGuess ? '' : form.room;
  const entries = useMemo(
    () => tilesFor(room, picks, catalog.entryOf),
    [room, picks, catalog],
  );

  useEffect(() => {
    scroller.current.scrollTo({ x: 0, animated: false });
  }, [room, form.last]);

  const across = Math.min(window.width, size.readable) - space.md - PEEK;
  const columns = Math.max(3, Math.floor(across / (LEAST_WIDTH + GAP)));
  const width = across / columns - GAP;
  const rows = window.height < TALL_SCREEN ? 2 : 3;

  const tileOf = (entry, label = entry.short ?? entry.name) => {
    const selected = form.catalogItemId === entry.id;
    return {
      id: entry.id,
      label,
      icon: entry.icon,
      selected,
      onPress: () =>
        change(now => (selected ? withoutKind(now) : withEntry(now, entry))),
    };
  };
  const tiles = [
    {
      id: 'again',
      label: 'Same again',
      icon: 'repeat',
      disabled: !form.last || form.name !== '',
      onPress: onSameAgain,
    },
    ...catalog.cartonSizes
      .slice(0, 1)
      .map(entry => tileOf(entry, 'New carton')),
    ...entries.map(entry => tileOf(entry)),
  ];
  // The first screenful reads across, and the rest goes on column by column.
  const rowOf = at =>
    at < rows * columns ? Math.floor(at / columns) : at % rows;

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="group"
      aria-label="Suggestions"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <View style={styles.rows}>
        {Array.from({ length: rows }, (_, row) => (
          <Row key={row} top gap={GAP}>
            {tiles
              .filter((tile, at) => rowOf(at) === row)
              .map(({ id, ...tile }) => (
                <Tile key={id} style={[styles.tile, { width }]} {...tile} />
              ))}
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
