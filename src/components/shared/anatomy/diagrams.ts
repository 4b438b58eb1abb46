import airways from '@/assets/anatomy/airways.json';
import arteryStenosis from '@/assets/anatomy/artery-stenosis.json';
import bowel from '@/assets/anatomy/bowel.json';
import heartSection from '@/assets/anatomy/heart-section.json';
import type { Diagram } from '@/src/data/api';

/** An SVG drawing as data. A path with an `id` is a structure; the others are shading. */
type Drawing = {
  gradients: {
    id: string;
    x1: string;
    y1: string;
    x2: string;
    y2: string;
    stops: { offset: string; stopColor: string }[];
  }[];
  paths: {
    id?: string;
    d: string;
    fill: string;
    fillOpacity?: string;
    stroke?: string;
    strokeOpacity?: string;
    strokeWidth?: string;
  }[];
};

export const DIAGRAM_VIEW_BOX = '0 0 800 800';

export const drawings: Record<Diagram, Drawing> = {
  'heart-section': heartSection,
  airways,
  bowel,
  'artery-stenosis': arteryStenosis,
};
