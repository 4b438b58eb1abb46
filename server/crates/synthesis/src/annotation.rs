use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AnnotationKind {
    S1,
    S2,
    /// A gallop, click, snap, knock or plop.
    ExtraSound,
    Murmur,
    Rub,
    Inspiration,
    Expiration,
    /// A normal breath sound in a recording whose publisher does not label the phase.
    Breath,
    Crackles,
    Wheeze,
    Rhonchi,
    Stridor,
    /// Snoring or grunting.
    UpperAirway,
    BowelSound,
    Bruit,
    /// A venous hum or an assist device's pump.
    Hum,
}

/// A time span of a clip in which one sound is audible.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Annotation {
    pub kind: AnnotationKind,
    /// The text that users see, such as "S1" or "Opening snap".
    pub label: String,
    pub start_ms: u32,
    pub end_ms: u32,
}
