use crate::recipe::{DEFAULT_HEART_RATE, DEFAULT_RESPIRATORY_RATE};
use crate::schedule::{Schedule, ScheduleOptions};
use crate::signal::Random;
use crate::{Maneuver, RateRange, Recipe, RenderError, RenderParameters, Site};

const MIN_DURATION_S: f32 = 15.0;
/// Bowel sounds are judged by their count in a minute.
const BOWEL_DURATION_S: f32 = 60.0;
const PITCH_DEVIATION: f32 = 0.08;

/// The loss from a lung, bowel or vessel finding's own site to one that it radiates to.
pub const RADIATION_GAIN_DB: f32 = -9.0;

/// One of a patient's findings. A lung, bowel or vessel finding is heard at `sites`; a cardiac
/// finding spreads over the chest by its own radiation pattern.
#[derive(Clone, Copy, Debug)]
pub struct Finding<'a> {
    pub recipe: &'a Recipe,
    pub sites: &'a [Site],
}

/// How a finding reaches a site.
#[derive(Clone, Copy, PartialEq)]
pub enum Transmission {
    Direct,
    Radiated,
}

impl Transmission {
    pub fn get_gain_db(self) -> f32 {
        match self {
            Self::Direct => 0.0,
            Self::Radiated => RADIATION_GAIN_DB,
        }
    }
}

impl Finding<'_> {
    pub(crate) fn get_transmission(&self, site: Site) -> Option<Transmission> {
        let is_listed = self.sites.contains(&site);
        let mut primary_sites = self.recipe.primary_sites.iter();
        let is_radiated = self.recipe.radiation_sites.contains(&site)
            && primary_sites.any(|primary_site| self.sites.contains(primary_site));
        // An upper airway sound always carries down to the chest.
        if is_radiated && (is_listed || self.is_in_upper_airway()) {
            Some(Transmission::Radiated)
        } else {
            is_listed.then_some(Transmission::Direct)
        }
    }

    pub(crate) fn is_in_upper_airway(&self) -> bool {
        self.recipe.primary_sites == [Site::Trachea]
    }
}

/// Everything about a render that is the same at every site.
pub struct Patient<'a> {
    pub findings: &'a [Finding<'a>],
    pub maneuver: Option<Maneuver>,
    pub is_pediatric: bool,
    /// This patient's frequencies relative to the recipes'.
    pub pitch_ratio: f32,
    pub schedule: Schedule,
    /// The source of all variation in the sounds themselves.
    pub random: Random,
}

impl<'a> Patient<'a> {
    pub fn new(
        findings: &'a [Finding],
        parameters: &RenderParameters,
    ) -> Result<Self, RenderError> {
        let recipes: Vec<&Recipe> = findings.iter().map(|finding| finding.recipe).collect();
        validate_maneuver(&recipes, parameters.maneuver)?;
        let mut lungs = recipes.iter().map(|recipe| &recipe.lungs);
        let options = ScheduleOptions {
            heart_rate: resolve_heart_rate(&recipes, parameters)?.into(),
            respiratory_rate: resolve_respiratory_rate(&recipes, parameters)?.into(),
            min_duration_s: get_min_duration_s(&recipes),
            rhythm: recipes
                .iter()
                .find_map(|recipe| recipe.heart.rhythm)
                .unwrap_or_default(),
            s2_split: recipes
                .iter()
                .find_map(|recipe| recipe.heart.s2_split)
                .unwrap_or_default(),
            is_obstructed: lungs.clone().any(|lungs| lungs.is_obstructed()),
            periodic_breathing: lungs.find_map(|lungs| lungs.periodic_breathing),
            held_lung_inflation: parameters
                .maneuver
                .and_then(Maneuver::get_held_lung_inflation),
        };
        let mut random = Random::new(parameters.seed);
        Ok(Self {
            findings,
            maneuver: parameters.maneuver,
            is_pediatric: parameters.is_pediatric
                || recipes.iter().any(|recipe| recipe.is_pediatric),
            pitch_ratio: random.draw_ratio(PITCH_DEVIATION),
            schedule: Schedule::draw(&options, &mut random.fork()),
            random,
        })
    }

    /// Yields the findings that are listed at `site` or radiate to it.
    pub fn iterate_findings_at(
        &self,
        site: Site,
    ) -> impl Iterator<Item = (&Finding<'a>, Transmission)> {
        let findings = self.findings.iter();
        findings.filter_map(move |finding| Some((finding, finding.get_transmission(site)?)))
    }
}

fn validate_maneuver(recipes: &[&Recipe], maneuver: Option<Maneuver>) -> Result<(), RenderError> {
    match maneuver {
        Some(maneuver)
            if !recipes
                .iter()
                .any(|recipe| recipe.heart.responds_to(maneuver)) =>
        {
            Err(RenderError::ManeuverNotApplicable(maneuver))
        }
        _ => Ok(()),
    }
}

/// Returns the rate during the maneuver, if there is one.
fn resolve_heart_rate(
    recipes: &[&Recipe],
    parameters: &RenderParameters,
) -> Result<u16, RenderError> {
    let default = recipes
        .first()
        .map_or(DEFAULT_HEART_RATE, |recipe| recipe.heart_rate);
    let value = parameters.heart_rate.unwrap_or(default);
    let ranges = recipes.iter().map(|recipe| recipe.heart_rate_range);
    let range = ranges.fold(RateRange::HEART, RateRange::intersect);
    if !range.contains(value) {
        return Err(RenderError::HeartRateOutOfRange { value, range });
    }
    let increase = parameters
        .maneuver
        .map_or(0, Maneuver::get_heart_rate_increase);
    Ok((value + increase).min(range.max))
}

fn resolve_respiratory_rate(
    recipes: &[&Recipe],
    parameters: &RenderParameters,
) -> Result<u16, RenderError> {
    let default = recipes
        .first()
        .map_or(DEFAULT_RESPIRATORY_RATE, |recipe| recipe.respiratory_rate);
    let value = parameters.respiratory_rate.unwrap_or(default);
    let ranges = recipes.iter().map(|recipe| recipe.respiratory_rate_range);
    let range = ranges.fold(RateRange::RESPIRATORY, RateRange::intersect);
    if !range.contains(value) {
        return Err(RenderError::RespiratoryRateOutOfRange { value, range });
    }
    Ok(value)
}

fn get_min_duration_s(recipes: &[&Recipe]) -> f32 {
    recipes
        .iter()
        .map(|recipe| match recipe.bowel {
            Some(_) => BOWEL_DURATION_S,
            None => recipe.lungs.get_min_duration_s(),
        })
        .fold(MIN_DURATION_S, f32::max)
}
