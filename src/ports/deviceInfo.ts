export interface DeviceInfo {
  /** Such as `iPhone 15`, for the list of a user's devices. */
  modelName: string;
  appVersion: string;
  /** The user's languages as BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
}
