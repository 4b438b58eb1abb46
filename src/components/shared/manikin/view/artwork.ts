import type { ImageRequireSource } from 'react-native';

import type { Category, ManikinSex, ManikinView } from '@/src/data/api';

type BodyArtwork = {
  body: ImageRequireSource;
  skeleton: ImageRequireSource;
  organs: Partial<Record<Category, ImageRequireSource>>;
};

/** The overlays are rasterized from their SVG files by `npm run render:manikin`. */
export const manikinArtwork: Record<ManikinSex, Record<ManikinView, BodyArtwork>> = {
  male: {
    anterior: {
      body: require('@/assets/manikin/male-anterior.webp'),
      skeleton: require('@/assets/manikin/male-anterior-skeleton.webp'),
      organs: {
        cardiac: require('@/assets/manikin/male-anterior-heart.webp'),
        pulmonary: require('@/assets/manikin/male-anterior-lungs.webp'),
        bowel: require('@/assets/manikin/male-anterior-abdomen.webp'),
        bruit: require('@/assets/manikin/male-anterior-arteries.webp'),
      },
    },
    posterior: {
      body: require('@/assets/manikin/male-posterior.webp'),
      skeleton: require('@/assets/manikin/male-posterior-skeleton.webp'),
      organs: {
        cardiac: require('@/assets/manikin/male-posterior-arteries.webp'),
        pulmonary: require('@/assets/manikin/male-posterior-lungs.webp'),
        bruit: require('@/assets/manikin/male-posterior-arteries.webp'),
      },
    },
  },
  female: {
    anterior: {
      body: require('@/assets/manikin/female-anterior.webp'),
      skeleton: require('@/assets/manikin/female-anterior-skeleton.webp'),
      organs: {
        cardiac: require('@/assets/manikin/female-anterior-heart.webp'),
        pulmonary: require('@/assets/manikin/female-anterior-lungs.webp'),
        bowel: require('@/assets/manikin/female-anterior-abdomen.webp'),
        bruit: require('@/assets/manikin/female-anterior-arteries.webp'),
      },
    },
    posterior: {
      body: require('@/assets/manikin/female-posterior.webp'),
      skeleton: require('@/assets/manikin/female-posterior-skeleton.webp'),
      organs: {
        cardiac: require('@/assets/manikin/female-posterior-arteries.webp'),
        pulmonary: require('@/assets/manikin/female-posterior-lungs.webp'),
        bruit: require('@/assets/manikin/female-posterior-arteries.webp'),
      },
    },
  },
};
