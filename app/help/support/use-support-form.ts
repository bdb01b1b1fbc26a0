import { useState } from 'react';

import { useAsyncAction } from '@/hooks/use-async-action';
import { useDevice } from '@/hooks/use-device';
import { useCreateSupportRequestMutation } from '@/lib/api/support-endpoint';
import { APP_VERSION } from '@/lib/app-version';
import type { PhoneInfo } from '@/lib/device/esim-installer';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';

import { EMPTY_DRAFT, type SupportSubject } from './support-draft';
import { useScreenshot } from './use-screenshot';
import { useSupportDraft } from './use-support-draft';
import { findMessageError, findReplyAddressError, normalizeReplyAddress } from './validation';

function describeDevice({ manufacturer, modelName, platform, osVersion }: PhoneInfo): string {
  const model = [manufacturer, modelName].filter(Boolean).join(' ');
  return [model, `${platform} ${osVersion}`, `Landfall ${APP_VERSION}`].filter(Boolean).join(', ');
}

export function useSupportForm(routeSubject: SupportSubject) {
  const { esimInstaller } = useDevice();
  const { draft, updateDraft } = useSupportDraft(routeSubject);
  const screenshot = useScreenshot(draft.screenshot, (image) => updateDraft({ screenshot: image }));
  const [createSupportRequest, { data: receipt }] = useCreateSupportRequestMutation();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errors = {
    replyAddress: findReplyAddressError(draft.replyAddress),
    message: findMessageError(draft.message),
  };

  const submission = useAsyncAction(async () => {
    setHasSubmitted(true);
    const screenshotPart = screenshot.readFormPart();
    if (errors.replyAddress || errors.message || screenshotPart === null) {
      playErrorHaptic();
      return;
    }
    const replyAddress = normalizeReplyAddress(draft.replyAddress);
    await createSupportRequest({
      supportRequestForm: {
        replyAddress,
        message: draft.message.trim(),
        orderId: draft.subject.orderId,
        iccid: draft.subject.iccid,
        device: describeDevice(esimInstaller.phone),
        screenshot: screenshotPart,
      },
    }).unwrap();
    screenshot.removeImage();
    updateDraft({ ...EMPTY_DRAFT, replyAddress });
    playSuccessHaptic();
  });

  return {
    draft,
    updateDraft,
    screenshot,
    errors: hasSubmitted ? errors : undefined,
    submission,
    reference: receipt?.reference,
  };
}
