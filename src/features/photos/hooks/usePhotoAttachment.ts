import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Photo } from '@/src/data/records';
import { removeUnreferencedPhotos } from '@/src/data/repositories/photos';
import { useDatabase } from '@/src/providers/DatabaseProvider';
import { useServices } from '@/src/providers/ServicesContext';
import { CameraPermissionError, type PhotoSource, type PickedPhoto } from '@/src/services/photoPicker';
import { requestConfirmation } from '@/src/shared/feedback/confirmation';
import { showToast } from '@/src/shared/feedback/toast';
import { trackSystemUi } from '@/src/stores/systemUi';

import type { FormDraftControls } from './useFormDraft';

type AttachmentOutcome = 'attached' | 'cancelled' | 'denied' | 'failed';

interface PhotoAttachmentOptions {
  draft: FormDraftControls;
  /** Returns how many more photos the form takes. */
  getRemainingCount(): number;
  /** Receives each photo once its file is in the photo directory. */
  onAttach(photo: Photo): void;
}

export interface PhotoAttachment {
  /** The form must not be saved meanwhile, or the photo would be left out. */
  isAttaching: boolean;
  attachPhotos(source: PhotoSource): void;
}

/** Adds photos to a form. When the form closes, it deletes the added files that were not saved. */
export function usePhotoAttachment({ draft, getRemainingCount, onAttach }: PhotoAttachmentOptions): PhotoAttachment {
  const { t } = useTranslation();
  const database = useDatabase();
  const { cryptography, files, links, photoPicker } = useServices();
  const [isAttaching, setIsAttaching] = useState(draft.wasPickerInterrupted);
  const addedPaths = useRef(draft.recoveredPhotoPaths);
  const lastAttachment = useRef<Promise<AttachmentOutcome>>(undefined);

  async function storePhotos(photos: PickedPhoto[]): Promise<AttachmentOutcome> {
    for (const { bytes, width, height } of photos.slice(0, getRemainingCount())) {
      const path = `${cryptography.createUuid()}.jpg`;
      // Recorded first, because a failed write can leave a partial file.
      addedPaths.current = [...addedPaths.current, path];
      await files.photos.write(path, bytes);
      onAttach({ path, width, height });
    }
    return photos.length > 0 ? 'attached' : 'cancelled';
  }

  function runAttachment(pickPhotos: () => Promise<PickedPhoto[]>): Promise<AttachmentOutcome> {
    lastAttachment.current = draft
      .runWithStoredDraft(() => pickPhotos().then(storePhotos))
      .catch((error: unknown) => (error instanceof CameraPermissionError ? 'denied' : 'failed'))
      .finally(() => setIsAttaching(false));
    return lastAttachment.current;
  }

  async function explainCameraDenial(): Promise<void> {
    const choice = await requestConfirmation({
      icon: 'camera-off-outline',
      title: t('photos.cameraDenied.title'),
      message: t('photos.cameraDenied.message'),
      confirmLabel: t('photos.cameraDenied.action'),
      alternativeLabel: t('photos.sources.library'),
      cancelLabel: t('photos.skip'),
    });
    if (choice === 'confirm') await links.openSystemSettings();
    if (choice === 'alternative') await attachPhotos('library');
  }

  async function attachPhotos(source: PhotoSource): Promise<void> {
    setIsAttaching(true);
    const outcome = await runAttachment(() => trackSystemUi(() => photoPicker.pickPhotos(source, getRemainingCount())));
    if (outcome === 'failed') showToast('error', t('photos.attachFailed'));
    if (outcome === 'denied') await explainCameraDenial();
  }

  const resumeInterruptedPicker = useEffectEvent(async () => {
    if ((await runAttachment(photoPicker.takePendingPhotos)) === 'attached') return;
    const choice = await requestConfirmation({
      icon: 'camera-retake-outline',
      title: t('photos.interrupted.title'),
      message: t('photos.interrupted.message'),
      confirmLabel: t('photos.sources.camera'),
      alternativeLabel: t('photos.sources.library'),
      cancelLabel: t('photos.skip'),
    });
    if (choice !== 'cancel') await attachPhotos(choice === 'confirm' ? 'camera' : 'library');
  });

  useEffect(() => {
    if (draft.wasPickerInterrupted) void resumeInterruptedPicker();
  }, [draft.wasPickerInterrupted]);

  const removeUnsavedPhotos = useEffectEvent(async () => {
    await lastAttachment.current;
    if (!draft.isActivityDestroyed()) await removeUnreferencedPhotos(database, files, addedPaths.current);
  });

  // The next start removes a file that is not deleted here.
  useEffect(() => () => void Promise.allSettled([removeUnsavedPhotos()]), []);

  return { isAttaching, attachPhotos };
}
