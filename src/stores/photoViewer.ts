import { router } from 'expo-router';
import { create } from 'zustand';

export interface PhotoViewerRequest {
  title: string;
  paths: string[];
  initialPath: string;
  onRemove(path: string): void;
}

// A store instead of route params, because the photos belong to an open form and may not be saved yet.
const usePhotoViewerStore = create<{ request: PhotoViewerRequest | null }>(() => ({ request: null }));

export function usePhotoViewerRequest(): PhotoViewerRequest | null {
  return usePhotoViewerStore((state) => state.request);
}

export function openPhotoViewer(request: PhotoViewerRequest): void {
  usePhotoViewerStore.setState({ request });
  router.navigate('/photo');
}

export function clearPhotoViewerRequest(): void {
  usePhotoViewerStore.setState({ request: null });
}
