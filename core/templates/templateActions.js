import { parseDraft, requireRecord } from '../actions/Refusal.js';
import { getNextOrder, reorderRecords } from '../records/ordering.js';
import { createRecord, deleteRecord, reviseIfChanged } from '../records/revisions.js';
import { templateDraftSchema } from './templateDraft.js';
import { listOwnTemplates } from './templateQueries.js';

const requireTemplate = (snapshot, id) => requireRecord(snapshot, 'templates', { id });

export function createTemplate(snapshot, { draft }, context) {
  const fields = parseDraft(templateDraftSchema, draft);
  const order = getNextOrder(listOwnTemplates(snapshot));
  return { templates: [createRecord({ ...fields, builtIn: false, order }, context)] };
}

export function updateTemplate(snapshot, { templateId, draft }, context) {
  const template = requireTemplate(snapshot, templateId);
  return { templates: reviseIfChanged(template, parseDraft(templateDraftSchema, draft), context) };
}

export function reorderTemplates(snapshot, { templateIds }) {
  return { templates: reorderRecords(listOwnTemplates(snapshot), templateIds) };
}

export function deleteTemplate(snapshot, { templateId }, context) {
  return { templates: [deleteRecord(requireTemplate(snapshot, templateId), context)] };
}
