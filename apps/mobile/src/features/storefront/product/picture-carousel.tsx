import { Carousel } from '../../../ui/carousel';
import { Picture } from '../../../ui/picture';
import { useProductStrings } from './strings';

export function PictureCarousel({ title, images }: { title: string; images: string[] }) {
  const t = useProductStrings();
  if (images.length === 0) return <Picture path={null} aspectRatio={2} radius="none" />;

  return (
    <Carousel
      label={t('pictures')}
      items={images}
      getKey={(path) => path}
      renderItem={(path, { index, width }) => (
        <Picture path={path} width={width} radius="none" label={t('picture', { title, number: index + 1 })} />
      )}
    />
  );
}
