import { VisitPhoto } from '@/components/photos/VisitPhoto';
import { CafeMonogram } from '@/components/stamps/CafeMonogram';
import type { LocalPhoto } from '@/offline/types';
import { useTheme } from '@/theme';

interface CafeThumbnailProps {
  cafe: { id: string; name: string };
  photo?: LocalPhoto | null;
  size?: number;
}

export function CafeThumbnail({ cafe, photo, size = 68 }: CafeThumbnailProps) {
  const { radius } = useTheme();
  const monogram = <CafeMonogram cafe={cafe} size={size} />;
  if (!photo) return monogram;
  return (
    <VisitPhoto
      photo={photo}
      placeholder={monogram}
      isStatusHidden
      style={{ width: size, height: size, borderRadius: radius.field }}
    />
  );
}
