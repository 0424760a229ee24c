import { sumBy } from '../../collections.js';
import { lineFields, printFields } from '../lineFields.js';
import { asDollars, ifAny, phrase } from '../phrase.js';
import { identifyLine, nameLine } from './lineNames.js';
import {
  body,
  column,
  gap,
  prose,
  quiet,
  strong,
  value,
} from './paragraphs.js';

const describingFields = lineFields.filter(field => field.describes);

// Only a customer who signs declares anything. Version 1 had no values at all.
export const describeHighValue = ({ inventory, version, signers }) => {
  const lines = inventory.lines.filter(line => line.highValue);
  const hasValues = version > 1;
  const isDeclared =
    hasValues && signers.some(({ role }) => role === 'customer');
  const sum = sumBy(lines, line => line.declaredValue ?? 0);
  const statement = phrase(
    lines.length > 0 ? 'statement.highValue' : 'statement.noHighValue',
  );
  const unvalued = lines.filter(line => !line.declaredValue);
  return [
    {
      id: 'highValue',
      type: 'table',
      part: 'highValue',
      title: phrase('highValueList'),
      none: phrase(isDeclared || !hasValues ? 'noneDeclared' : 'noneListed'),
      columns: [
        column('field.tag', 52, 'detail'),
        column('field.name', 160, 'detail'),
        column('description', hasValues ? 228 : 328, 'detail'),
        hasValues && column('field.declaredValue', 100),
      ].filter(Boolean),
      rows: lines,
      identify: line => ({
        ...identifyLine(line),
        name: nameLine(line),
        asksValue: isDeclared,
      }),
      listCells: line =>
        [
          [strong(line.tag)],
          [body(nameLine(line))],
          printFields(describingFields, line),
          hasValues && [
            line.declaredValue
              ? strong(asDollars(line.declaredValue))
              : quiet(phrase('noValueGiven')),
          ],
        ].filter(Boolean),
    },
    isDeclared && {
      id: 'declaration',
      type: 'paragraphs',
      part: 'highValue',
      paragraphs: [
        gap(4),
        sum > 0 && {
          ...value(phrase('declaredTotal', { value: asDollars(sum) })),
          headline: phrase('declaredTotal', { value: asDollars(sum) }),
        },
        sum > 0 && prose(ifAny('unvaluedCount', unvalued.length)),
        prose(statement),
      ],
      statement,
      about: phrase('highValueList'),
    },
  ];
};
