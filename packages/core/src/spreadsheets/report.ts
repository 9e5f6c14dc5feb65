import {
  MAX_LISTED_PROBLEMS,
  type ImportProblem,
  type ImportReport,
  type RowOutcome,
} from '../contract/spreadsheets.ts';

export interface Findings {
  outcomes: RowOutcome[];
  problems: ImportProblem[];
}

export function createReport(skippedCount: number): ImportReport {
  return { outcomeCounts: skippedCount > 0 ? { skipped: skippedCount } : {}, problemCount: 0, problems: [] };
}

export function addFindings(report: ImportReport, { outcomes, problems }: Findings): ImportReport {
  const outcomeCounts = { ...report.outcomeCounts };
  for (const outcome of outcomes) outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
  return {
    outcomeCounts,
    problemCount: report.problemCount + problems.length,
    problems: [...report.problems, ...problems]
      .sort((first, second) => first.rowNumber - second.rowNumber)
      .slice(0, MAX_LISTED_PROBLEMS),
  };
}
