// A view-only map.
import type { ComponentType } from 'react';

export type OutletMap = ComponentType;
