export function createFakePhotoPicker() {
  return { requestCameraPermission: async () => true };
}
