export function getPhotoDraftKey(photoId: string): string {
  return `photo:${photoId}`;
}
