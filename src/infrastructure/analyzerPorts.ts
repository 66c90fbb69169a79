import type { AnalyzerPorts } from '../ports/analyzerPorts';

export function createAnalyzerPorts(): AnalyzerPorts {
  return {};
}
