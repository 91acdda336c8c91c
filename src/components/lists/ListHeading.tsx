import { Text } from '../Text';

export function ListHeading({ title }: { title: string }) {
  return (
    <Text role="heading" variant="small" weight="semibold" tone="muted" className="px-1 pt-1.5">
      {title}
    </Text>
  );
}
