import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import type {MapViewProps} from '@/shared/services/components';
import {PlainMap} from '@/shared/ui/PlainMap';

import {settingsStore} from '../device/settingsStore';

const LIGHT_COLORS = {land: '#E8EEEA', water: '#B9DCEB', park: '#CDE6CD', street: '#FFFFFF'};
const DARK_COLORS = {land: '#1B282B', water: '#14344A', park: '#1A3528', street: '#2F4145'};

export function SchematicMap(props: MapViewProps) {
  const hasMapTiles = useStore(settingsStore, settings => settings.hasMapTiles);

  return (
    <View dir="ltr" style={StyleSheet.absoluteFill}>
      {hasMapTiles && <Streets isDark={props.isDark} />}
      <PlainMap {...props} />
    </View>
  );
}

function Streets({isDark}: {isDark: boolean}) {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;

  return (
    <svg width="100%" height="100%" viewBox="0 0 358 170" preserveAspectRatio="xMidYMid slice" aria-hidden>
      <rect width="358" height="170" fill={colors.land} />
      <path d="M0 18C20 20 36 12 46 0H122C84 22 52 62 0 56Z" fill={colors.water} />
      <rect x="161" y="100" width="70" height="46" rx="8" transform="rotate(-10 196 123)" fill={colors.park} />
      <g fill="none" stroke={colors.street}>
        <path d="M-10 128L368 54" strokeWidth="12" />
        <path d="M121 -10L156 180M252 -10L287 180" strokeWidth="8" />
        <path d="M46 60L66 180M136 42L368 -2M40 170L368 112M320 -10L354 180" strokeWidth="4" />
      </g>
    </svg>
  );
}
