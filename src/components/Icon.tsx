import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { renderHints } from './renderHints';
import { colors } from './theme';

const RING = 'M12 2.5a9.5 9.5 0 1 0 0 19a9.5 9.5 0 0 0 0-19z';

// Strokes on a 24-point grid.
const PATHS = {
  alert: `${RING}M12 7.5v5.5M12 16.5v.01`,
  back: 'M15 5l-7 7l7 7',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  close: 'M6 6l12 12M18 6L6 18',
  copy: 'M9 9h11v11H9zM5 15H4V4h11v1',
  down: 'M6.5 9.5l5.5 5.5l5.5-5.5',
  edit: 'M4 20l1-4.5L16.5 4L20 7.5L8.5 19zM14 6.5l3.5 3.5',
  export: 'M12 15V4M8 7.5L12 3.5l4 4M5 13v7h14v-7',
  forward: 'M9 5l7 7l-7 7',
  help: `${RING}M9.3 9.6a2.7 2.7 0 1 1 4 2.4c-.8.5-1.3 1-1.3 1.8M12 16.8v.01`,
  import: 'M12 3.5v11M8 11l4 4l4-4M5 13v7h14v-7',
  midi: `${RING}M7 12.5v.01M8.5 9v.01M12 7.5v.01M15.5 9v.01M17 12.5v.01M10.5 21v-2.5h3V21`,
  more: 'M5 11.5v1M12 11.5v1M19 11.5v1',
  pause: 'M8.5 5.5v13M15.5 5.5v13',
  play: 'M7.5 5v14L19 12z',
  plus: 'M12 5v14M5 12h14',
  power: 'M12 3.5V12M7.2 6.5a7.7 7.7 0 1 0 9.6 0',
  redo: 'M15.5 5L20 9.5L15.5 14M20 9.5H9a4.75 4.75 0 0 0 0 9.5h4',
  search: 'M10.5 4a6.5 6.5 0 1 0 0 13a6.5 6.5 0 0 0 0-13zM15.5 15.5L20 20',
  settings: 'M4 8h10M18 8h2M14 5v6M4 16h2M10 16h10M10 13v6',
  stage: 'M4 9V4h5M15 4h5v5M20 15v5h-5M9 20H4v-5',
  trash: 'M4 7h16M9.5 7V4h5v3M6.5 7l1 13h9l1-13',
  undo: 'M8.5 5L4 9.5L8.5 14M4 9.5h11a4.75 4.75 0 0 1 0 9.5h-4',
  wave: 'M4 11.5v1M8 8v8M12 4.5v15M16 9v6M20 11.5v1',
};

export type IconName = keyof typeof PATHS;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 24, color = colors.text }: Props) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={[styles.icon, renderHints.unclipped]}
      aria-hidden
    >
      <Path
        d={PATHS[name]}
        stroke={color}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
