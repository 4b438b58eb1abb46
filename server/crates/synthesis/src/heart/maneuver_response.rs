use serde::Deserialize;

use crate::Maneuver;
use crate::schedule::Beat;

/// How a sound changes with the heart's filling, its afterload and the patient's position.
#[derive(Clone, Copy, Debug, Default, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum ManeuverResponse {
    #[default]
    None,
    AorticStenosis,
    HypertrophicCardiomyopathy,
    MitralRegurgitation,
    VentricularSeptalDefect,
    MitralProlapse,
    RightSided,
    AorticRegurgitation,
    MitralStenosis,
    Innocent,
    /// A low-pitched filling sound of the left ventricle.
    ApicalFilling,
    PericardialRub,
}

impl ManeuverResponse {
    #[rustfmt::skip]
    fn get_table_gain_db(self, maneuver: Maneuver) -> f32 {
        // Inspiration, Valsalva, standing, squatting, handgrip, left lateral, sitting forward.
        let gains_db: [i8; 7] = match self {
            Self::None                       => [ 0,   0,  0,  0,  0, 0,  0],
            Self::AorticStenosis             => [-1,  -6, -3,  2, -1, 0,  2],
            Self::HypertrophicCardiomyopathy => [-1,   6,  6, -7, -4, 0,  0],
            Self::MitralRegurgitation        => [-1,  -5, -2,  3,  4, 2,  0],
            Self::VentricularSeptalDefect    => [-1,  -5, -2,  3,  4, 0,  0],
            Self::MitralProlapse             => [ 0,   0,  0,  0,  0, 2,  0],
            Self::RightSided                 => [ 4,  -6, -3,  2,  0, 0, -2],
            Self::AorticRegurgitation        => [-1,  -4,  0,  3,  4, 0,  6],
            Self::MitralStenosis             => [-1,  -4, -2,  1,  2, 6, -3],
            Self::Innocent                   => [ 0, -10, -8,  2,  0, 0, -4],
            Self::ApicalFilling              => [ 0,   0,  0,  0,  0, 6,  0],
            Self::PericardialRub             => [ 3,   0,  0,  0,  0, 0,  4],
        };
        gains_db[maneuver as usize].into()
    }

    /// A smaller ventricle lets the leaflet prolapse earlier in systole.
    pub fn get_systole_shift_percent(self, maneuver: Option<Maneuver>) -> f32 {
        match (self, maneuver) {
            (Self::MitralProlapse, Some(Maneuver::Valsalva | Maneuver::Standing)) => -19.0,
            (Self::MitralProlapse, Some(Maneuver::Squatting)) => 15.0,
            _ => 0.0,
        }
    }

    /// Combines the table with a recipe's own gain at full inspiration, which replaces the table's.
    pub fn with_inspiration_gain(self, inspiration_gain_db: Option<f32>) -> Response {
        let table_gain_db = self.get_table_gain_db(Maneuver::Inspiration);
        Response {
            table: self,
            inspiration_gain_db: inspiration_gain_db.unwrap_or(table_gain_db),
        }
    }
}

#[derive(Clone, Copy)]
pub struct Response {
    table: ManeuverResponse,
    inspiration_gain_db: f32,
}

impl Response {
    pub fn get_gain_db(self, beat: &Beat, maneuver: Option<Maneuver>) -> f32 {
        let maneuver_gain_db = match maneuver {
            // Held inspiration acts through the beat's lung inflation.
            None | Some(Maneuver::Inspiration) => 0.0,
            Some(maneuver) => self.table.get_table_gain_db(maneuver),
        };
        maneuver_gain_db + self.inspiration_gain_db * beat.lung_inflation
    }

    pub fn is_changed_by(self, maneuver: Maneuver) -> bool {
        if maneuver == Maneuver::Inspiration {
            return self.inspiration_gain_db != 0.0;
        }
        self.table.get_table_gain_db(maneuver) != 0.0
            || self.table.get_systole_shift_percent(Some(maneuver)) != 0.0
    }
}
