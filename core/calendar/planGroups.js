// Each grouping puts every plan into exactly one group, keeps their order and omits empty groups.
import { QUADRANTS } from '../records/fields.js';
import { groupBy } from '../utils/collections.js';

/**
 * @param {import('../tags/tagTree.js').TagNode[]} tagNodes The result of listTagNodes().
 * @returns {{ tagPath: object[], planViews: object[] }[]} In tree order. `tagPath` runs from the
 *   root to the group's tag. It is empty for the last group: plans whose tag is unset or deleted.
 */
export function groupPlansByTag(planViews, tagNodes) {
  const tagsById = new Map(tagNodes.map(({ tag }) => [tag.id, tag]));
  const viewsByTagId = groupBy(planViews, ({ plan }) =>
    tagsById.has(plan.tagId) ? plan.tagId : null,
  );
  const groups = tagNodes
    .filter(({ tag }) => viewsByTagId.has(tag.id))
    .map(({ tag, ancestorIds }) => ({
      tagPath: [...ancestorIds.map((id) => tagsById.get(id)), tag],
      planViews: viewsByTagId.get(tag.id),
    }));
  if (viewsByTagId.has(null)) groups.push({ tagPath: [], planViews: viewsByTagId.get(null) });
  return groups;
}

/** @returns {{ quadrant: string, planViews: object[] }[]} From Q1 to Q4. */
export function groupPlansByQuadrant(planViews) {
  const viewsByQuadrant = groupBy(planViews, ({ plan }) => plan.quadrant);
  return QUADRANTS.filter((quadrant) => viewsByQuadrant.has(quadrant)).map((quadrant) => ({
    quadrant,
    planViews: viewsByQuadrant.get(quadrant),
  }));
}
