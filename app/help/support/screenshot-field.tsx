import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/use-formatters';

import type { Screenshot } from './use-screenshot';
import { MAX_SCREENSHOT_MEGABYTES } from './validation';

interface ScreenshotFieldProps {
  screenshot: Screenshot;
  disabled: boolean;
}

export function ScreenshotField({ screenshot, disabled }: ScreenshotFieldProps) {
  const { t } = useTranslation();
  const { formatData } = useFormatters();
  const { image, error, pickImage, removeImage } = screenshot;
  const limit = formatData(MAX_SCREENSHOT_MEGABYTES);
  return (
    <>
      <ListGroup>
        {image ? (
          <ListRow
            leading={
              <Image aria-hidden source={{ uri: image.uri }} className="h-14 w-14 rounded-xl" />
            }
            title={t('help.form.screenshot')}
            trailing={
              <IconButton
                icon="close"
                variant="subtle"
                label={t('help.form.removeScreenshot')}
                onPress={removeImage}
                disabled={disabled}
              />
            }
          />
        ) : (
          <ListRow
            icon="image"
            title={t('help.form.addScreenshot')}
            subtitle={t('help.form.screenshotHint', { limit })}
            onPress={() => void pickImage()}
            disabled={disabled}
          />
        )}
      </ListGroup>
      {error && <Notice tone="danger" message={t(`help.form.errors.${error}`, { limit })} />}
    </>
  );
}
