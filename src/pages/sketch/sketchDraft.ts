export function getSketchDraftKey(propertyId: string): string {
  return `roofSketch:${propertyId}`;
}
