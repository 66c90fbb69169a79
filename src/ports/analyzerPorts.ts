/** What reading a flue-gas analyzer needs from the device. */
export type AnalyzerPorts = Record<never, never>;
