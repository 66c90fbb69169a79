export const ANALYZER_MODELS = ['none', 'a', 'b', 'c', 'd'] as const;
export type AnalyzerModel = (typeof ANALYZER_MODELS)[number];

export const DISPLAY_SCALE = { min: 1, max: 1.5, step: 0.1 } as const;

/** Preferences of one device, shared by its users. */
export interface Settings {
  analyzerModel: AnalyzerModel;
  pairedAnalyzer: { id: string; name: string } | null;
  qrInterface: boolean;
  scale: number;
  language: 'system' | 'de' | 'en';
  biometricLock: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  analyzerModel: 'none',
  pairedAnalyzer: null,
  qrInterface: false,
  scale: DISPLAY_SCALE.min,
  language: 'system',
  biometricLock: false,
};
