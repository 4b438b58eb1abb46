use serde::Deserialize;

use crate::{Category, Site};

/// The columns of the gain table.
const TABLE_SITES: [Site; 11] = [
    Site::Aortic,
    Site::Pulmonic,
    Site::ErbsPoint,
    Site::Tricuspid,
    Site::Mitral,
    Site::LeftAxilla,
    Site::LeftInfraclavicular,
    Site::CarotidRight,
    Site::CarotidLeft,
    Site::LungPosteriorUpperLeft,
    Site::LungPosteriorUpperRight,
];
/// The sound does not reach the site.
const OFF: i8 = i8::MIN;
/// Away from the precordium, tissue absorbs higher frequencies.
const DISTANT_CUTOFF_HZ: f32 = 400.0;
const NECK_MURMUR_DELAY_S: f32 = 0.02;

/// The origin of a cardiac sound, which decides how loud it is at each site.
#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Radiation {
    MitralClosure,
    TricuspidClosure,
    AorticClosure,
    PulmonicClosure,
    LoudPulmonicClosure,
    LeftVentricle,
    RightVentricle,
    AorticClick,
    MitralClick,
    OpeningSnap,
    Pericardium,
    AorticStenosis,
    AorticFlow,
    LeftOutflowTract,
    PulmonicStenosis,
    PulmonicFlow,
    PulmonaryBranches,
    StillsMurmur,
    MitralRegurgitation,
    TricuspidRegurgitation,
    VentricularSeptum,
    RightOutflowTract,
    AorticRegurgitation,
    DuctusArteriosus,
    Coarctation,
}

impl Radiation {
    #[rustfmt::skip]
    fn get_gains_db(self) -> [i8; TABLE_SITES.len()] {
        match self {
            Self::MitralClosure          => [ -9, -10,  -4,  -4,   0, -10, -15, -18, -18, -20, -24],
            Self::TricuspidClosure       => [-14, -10,  -4,   0,  -9, -22, -22, OFF, OFF, OFF, OFF],
            Self::AorticClosure          => [  0,  -4,  -5,  -7,  -8, -18,  -9,  -8,  -9, -18, -22],
            Self::PulmonicClosure        => [-14,   0,  -4, -12, OFF, OFF,  -8, OFF, OFF, -24, OFF],
            Self::LoudPulmonicClosure    => [ -9,   0,  -4,  -7, -12, -26, -11, -22, -22, -24, OFF],
            Self::LeftVentricle          => [OFF, OFF, -18, -13,   0, -14, OFF, OFF, OFF, OFF, OFF],
            Self::RightVentricle         => [OFF, -20,  -9,   0, -15, OFF, OFF, OFF, OFF, OFF, OFF],
            Self::AorticClick            => [ -2,  -8,  -4,  -5,   0, -14, -16, -14, -15, OFF, OFF],
            Self::MitralClick            => [-20, -18, -10,  -6,   0, -11, OFF, OFF, OFF, OFF, OFF],
            Self::OpeningSnap            => [-12,  -8,  -4,  -1,   0, -14, -20, OFF, OFF, OFF, OFF],
            Self::Pericardium            => [-14, -10,  -2,   0,  -7, -22, -22, OFF, OFF, OFF, OFF],
            Self::AorticStenosis         => [  0,  -7,  -5, -10,  -8, -22, -13,  -4,  -6, -24, -24],
            Self::AorticFlow             => [  0,  -8,  -6, -12, -11, OFF, -20, -18, -20, OFF, OFF],
            Self::LeftOutflowTract       => [-10, -10,   0,  -1,  -4, -16, -22, -24, -24, OFF, OFF],
            Self::PulmonicStenosis       => [-10,   0,  -5, -12, -20, -18,  -6, -24, -16, -10, -20],
            Self::PulmonicFlow           => [-14,   0,  -5, -14, -24, OFF, -13, OFF, OFF, OFF, OFF],
            Self::PulmonaryBranches      => [ -5,   0,  -6, -12, -14,  -4,  -4, -22, -22,  -4,  -4],
            Self::StillsMurmur           => [-14, -12,  -3,   0,  -4, -22, -24, -22, -22, OFF, OFF],
            Self::MitralRegurgitation    => [-18, -16, -11,  -9,   0,  -4, -20, OFF, OFF, -14, -24],
            Self::TricuspidRegurgitation => [-18, -16,  -7,   0, -11, -26, OFF, OFF, OFF, OFF, OFF],
            Self::VentricularSeptum      => [-11,  -8,  -1,   0,  -8, -20, -16, OFF, OFF, -20, -24],
            Self::RightOutflowTract      => [-10,  -1,   0,  -6, -14, -20, -11, -24, -22, -10, -16],
            Self::AorticRegurgitation    => [ -4,  -7,   0,  -5, -10, -22, -22, -24, -24, OFF, OFF],
            Self::DuctusArteriosus       => [-12,  -2,  -8, -15, -20, -18,   0, -24, -18, -10, -22],
            Self::Coarctation            => [-12,  -9, -13, -18, -20, -14,  -3, -18, -16,   0,  -9],
        }
    }
}

/// The way from the heart to a site: a column of the gain table and further losses.
pub struct Path {
    column_index: usize,
    pub gain_db: f32,
    pub cutoff_hz: Option<f32>,
    pub murmur_delay_s: f32,
}

impl Path {
    /// Returns `None` where the heart is not heard. A site outside the table takes the column of
    /// the nearest site in it.
    pub fn find(site: Site, body_system: Category) -> Option<Self> {
        let (table_site, gain_db) = match site {
            Site::Thyroid | Site::SupraclavicularRight => (Site::CarotidRight, -3.0),
            Site::SupraclavicularLeft => (Site::CarotidLeft, -3.0),
            Site::Trachea => (Site::CarotidRight, -23.0),
            Site::LungAnteriorUpperRight => (Site::Aortic, -31.0),
            Site::LungAnteriorUpperLeft => (Site::LeftInfraclavicular, -22.0),
            Site::LungAnteriorMiddleRight => (Site::Tricuspid, -29.0),
            Site::LungAnteriorMiddleLeft => (Site::Mitral, -19.0),
            Site::LungAnteriorLowerRight => (Site::Tricuspid, -33.0),
            Site::LungAnteriorLowerLeft => (Site::LeftAxilla, -21.0),
            _ if site.is_interscapular() && body_system == Category::Pulmonary => (site, -13.0),
            _ => (site, 0.0),
        };
        let is_in_neck = table_site.is_carotid();
        let is_distant = site.get_body_system() != Category::Cardiac;
        Some(Self {
            column_index: TABLE_SITES
                .iter()
                .position(|&column| column == table_site)?,
            gain_db,
            cutoff_hz: is_distant.then_some(DISTANT_CUTOFF_HZ),
            murmur_delay_s: if is_in_neck { NECK_MURMUR_DELAY_S } else { 0.0 },
        })
    }

    pub fn get_gain_db(&self, radiation: Radiation) -> f32 {
        match radiation.get_gains_db()[self.column_index] {
            OFF => f32::NEG_INFINITY,
            gain_db => self.gain_db + f32::from(gain_db),
        }
    }
}
