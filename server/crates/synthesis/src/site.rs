use serde::{Deserialize, Serialize};
use strum::{Display, EnumString, VariantArray};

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
}
