import isEqual from 'lodash/isEqual';

import type { LessonContent } from '@/src/data/api';

/** The server's messages by path, and the content that the paths index. */
export type ProblemReport = { content: LessonContent; problems: Record<string, string> };

export type Problem = { message: string; field: string; blockId?: string };

const PATH_PATTERN = /^(?:content\.)?(\w+)(?:\[(\d+)\])?/;

/**
 * Returns the reported problems that still apply to `content`, in the order of the screen. A
 * problem follows its block when that moves, and is dropped once its block or field is edited.
 */
export function listCurrentProblems(report: ProblemReport, content: LessonContent): Problem[] {
  // The rules depend on the type.
  if (report.content.type !== content.type) return [];
  const problems = Object.entries(report.problems).flatMap(([path, message]): Problem[] => {
    const [, field = path, index] = PATH_PATTERN.exec(path) ?? [];
    if (index === undefined) {
      const key = field as keyof LessonContent;
      return isEqual(report.content[key], content[key]) ? [{ message, field }] : [];
    }
    const reportedBlock = report.content.blocks[Number(index)];
    const isUnchanged = content.blocks.some((block) => isEqual(block, reportedBlock));
    return isUnchanged ? [{ message, field, blockId: reportedBlock.id }] : [];
  });
  const getIndex = ({ blockId }: Problem): number =>
    content.blocks.findIndex(({ id }) => id === blockId);
  return problems.sort((first, second) => getIndex(first) - getIndex(second));
}
