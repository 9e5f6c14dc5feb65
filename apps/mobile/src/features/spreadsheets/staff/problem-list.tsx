import type { ImportPreview, ImportProblem, ImportReport } from '@mall/core/contract/spreadsheets';
import { choiceLabelsByColumn } from '@mall/core/spreadsheets/choices';
import { columnLabels } from '@mall/core/spreadsheets/columns';
import { useLanguage } from '../../../platform/i18n';
import { useFormat } from '../../../ui/format';
import { Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useImportStrings } from './import-strings';
import { useProblemStrings } from './problem-strings';

export function ProblemList({
  report,
  columns,
}: {
  report: ImportReport;
  columns: ImportPreview['columns'];
}) {
  const t = useImportStrings();
  const tProblem = useProblemStrings();
  const format = useFormat();
  const language = useLanguage();

  function formatLocation({ rowNumber, column }: ImportProblem): string {
    const row = t('row', { rowNumber });
    if (!column) return row;
    const fileColumn = columns.find(({ name }) => name === column);
    return `${row} · ${fileColumn ? t('column', fileColumn) : columnLabels[column][language]}`;
  }

  function formatMessage({ code, column, value = '', limit = 0, otherRowNumber = 0 }: ImportProblem): string {
    const choiceLabels = Object.values((column && choiceLabelsByColumn[column]) ?? {});
    const choices = choiceLabels.map((labels) => labels[language]).join(', ');
    return tProblem(code, { value, limit: format.number(limit), otherRowNumber, choices });
  }

  return (
    <Stack gap={12}>
      <Text variant="subtitle" heading={2}>
        {t('problems', { count: report.problemCount })}
      </Text>
      {report.problemCount > report.problems.length && (
        <Text variant="caption" color="textMuted">
          {t('problemsTruncated', { count: report.problems.length })}
        </Text>
      )}
      {report.problems.map((problem, index) => (
        <Stack key={index} gap={2}>
          <Text variant="caption" bold>
            {formatLocation(problem)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatMessage(problem)}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}
