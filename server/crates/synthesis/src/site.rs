use serde::{Deserialize, Serialize};
use strum::{Display, EnumString, VariantArray};

use crate::Category;

/// An auscultation site. Serde, `Display` and `FromStr` all use the kebab-case site ID.
#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    Hash,
    Serialize,
    Deserialize,
    Display,
    EnumString,
    VariantArray,
)]
#[serde(rename_all = "kebab-case")]
#[strum(serialize_all = "kebab-case")]
pub enum Site {
    Aortic,
    Pulmonic,
    ErbsPoint,
    Tricuspid,
    Mitral,
    LeftAxilla,
    LeftInfraclavicular,
    Trachea,
    CarotidRight,
    CarotidLeft,
    Thyroid,
    SupraclavicularRight,
    SupraclavicularLeft,
    LungAnteriorUpperRight,
    LungAnteriorUpperLeft,
    LungAnteriorMiddleRight,
    LungAnteriorMiddleLeft,
    LungAnteriorLowerRight,
    LungAnteriorLowerLeft,
    AbdomenRuq,
    AbdomenLuq,
    AbdomenRlq,
    AbdomenLlq,
    Aorta,
    RenalRight,
    RenalLeft,
    IliacRight,
    IliacLeft,
    FemoralRight,
    FemoralLeft,
    LungPosteriorApexRight,
    LungPosteriorApexLeft,
    LungPosteriorUpperRight,
    LungPosteriorUpperLeft,
    LungPosteriorMiddleRight,
    LungPosteriorMiddleLeft,
    LungPosteriorBaseRight,
    LungPosteriorBaseLeft,
    FlankRight,
    FlankLeft,
}

impl Site {
    pub const ALL: &[Self] = Self::VARIANTS;

    /// The body system that is usually examined here. The carotid and interscapular sites also
    /// serve the heart.
    pub(crate) fn get_body_system(self) -> Category {
        use Site::*;
        match self {
            Aortic | Pulmonic | ErbsPoint | Tricuspid | Mitral | LeftAxilla
            | LeftInfraclavicular => Category::Cardiac,
            AbdomenRuq | AbdomenLuq | AbdomenRlq | AbdomenLlq => Category::Bowel,
            CarotidRight | CarotidLeft | Thyroid | SupraclavicularRight | SupraclavicularLeft
            | Aorta | RenalRight | RenalLeft | IliacRight | IliacLeft | FemoralRight
            | FemoralLeft | FlankRight | FlankLeft => Category::Bruit,
            _ => Category::Pulmonary,
        }
    }

    pub(crate) fn is_carotid(self) -> bool {
        matches!(self, Self::CarotidRight | Self::CarotidLeft)
    }

    pub(crate) fn is_interscapular(self) -> bool {
        matches!(
            self,
            Self::LungPosteriorUpperRight | Self::LungPosteriorUpperLeft
        )
    }
}
