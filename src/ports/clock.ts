export interface Clock {
  getNow(): Date;
}
