export interface Haptics {
  playTap(): void;
  playSuccess(): void;
}
