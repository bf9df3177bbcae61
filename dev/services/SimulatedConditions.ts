/** Device conditions that the preview controls change and the stand-ins read. */
export interface SimulatedConditions {
  isPhotoAccessDenied: boolean;
  isStorageFull: boolean;
}
