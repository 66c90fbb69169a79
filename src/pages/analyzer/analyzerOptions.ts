import { ANALYZERS } from '../../domain/analyzer/analyzerModels';
import { ANALYZER_MODELS } from '../../domain/settings/settings';

export const ANALYZER_OPTIONS = ANALYZER_MODELS.filter((model) => model !== 'none').map(
  (model) => ({
    value: model,
    label: ANALYZERS[model].name,
  }),
);
