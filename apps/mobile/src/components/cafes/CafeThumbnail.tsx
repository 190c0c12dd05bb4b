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
  if (!photo) return <CafeMonogram cafe={cafe} size={size} />;
  return (
    <VisitPhoto
      photo={photo}
      isStatusHidden
      style={{ width: size, height: size, borderRadius: radius.field }}
    />
  );
}
