import {Row} from './Row';
import {Text} from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

export function ValueRow({label, value, isEmphasized}: ValueRowProps) {
  return (
    <Row accessible isWrapping>
      <Text weight={isEmphasized ? 'semibold' : 'regular'} color={isEmphasized ? 'text' : 'textSecondary'} isFlexible>
        {label}
      </Text>
      <Text weight={isEmphasized ? 'semibold' : 'medium'}>{value}</Text>
    </Row>
  );
}
