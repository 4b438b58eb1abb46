use std::collections::BTreeMap;
use std::sync::LazyLock;
use std::{fmt, fs};

use synthesis::{
    Chestpiece, Clip, Maneuver, Recipe, RenderParameters, Schedule, Site, build_schedule,
    render_sound,
};
use toml::{Table, Value};

use super::Audio;

const SEEDS: [u64; 5] = [0, 1, 2, 3, 4];

static RECIPE_TABLES: LazyLock<BTreeMap<String, Table>> = LazyLock::new(|| {
    let directory = concat!(env!("CARGO_MANIFEST_DIR"), "/../../content/recipes");
    fs::read_dir(directory)
        .unwrap()
        .map(|entry| {
            let path = entry.unwrap().path();
            let id = path.file_stem().unwrap().to_str().unwrap().to_owned();
            (id, fs::read_to_string(path).unwrap().parse().unwrap())
        })
        .collect()
});

pub fn load_recipe(id: &str) -> Recipe {
    RECIPE_TABLES[id].clone().try_into().unwrap()
}

/// Yields one patient with the sound `id` for each seed.
pub fn iterate_patients(id: &'static str) -> impl Iterator<Item = Sound> {
    SEEDS
        .into_iter()
        .map(move |seed| Sound::new(id).with_seed(seed))
}

pub fn iterate_catalog() -> impl Iterator<Item = Sound> {
    RECIPE_TABLES.keys().map(|id| Sound::new(id))
}

/// A recipe of the catalog and the parameters to render it with.
#[derive(Clone, Copy)]
pub struct Sound {
    pub id: &'static str,
    pub parameters: RenderParameters,
}

impl Sound {
    pub fn new(id: &'static str) -> Self {
        Self {
            id,
            parameters: RenderParameters::default(),
        }
    }

    /// The same patient with another finding.
    pub fn with_id(self, id: &'static str) -> Self {
        Self { id, ..self }
    }

    pub fn with_seed(mut self, seed: u64) -> Self {
        self.parameters.seed = seed;
        self
    }

    pub fn at_site(mut self, site: Site) -> Self {
        self.parameters.site = Some(site);
        self
    }

    pub fn with_chestpiece(mut self, chestpiece: Chestpiece) -> Self {
        self.parameters.chestpiece = Some(chestpiece);
        self
    }

    /// The bell is nearly flat over the range of the heart sounds.
    pub fn with_bell(self) -> Self {
        self.with_chestpiece(Chestpiece::Bell)
    }

    pub fn with_maneuver(mut self, maneuver: Maneuver) -> Self {
        self.parameters.maneuver = Some(maneuver);
        self
    }

    pub fn with_heart_rate(mut self, heart_rate: u16) -> Self {
        self.parameters.heart_rate = Some(heart_rate);
        self
    }

    pub fn with_respiratory_rate(mut self, respiratory_rate: u16) -> Self {
        self.parameters.respiratory_rate = Some(respiratory_rate);
        self
    }

    pub fn get_recipe(&self) -> Recipe {
        load_recipe(self.id)
    }

    pub fn get_schedule(&self) -> Schedule {
        build_schedule(&self.get_recipe(), &self.parameters).unwrap()
    }

    pub fn render_clip(&self) -> Clip {
        render_sound(&self.get_recipe(), &self.parameters).unwrap()
    }

    pub fn render(&self) -> Audio {
        Audio::new(self.render_clip().samples)
    }

    /// Returns the samples of the component at the dotted `path` of the recipe alone: the clip
    /// minus a clip in which that component is muted.
    pub fn isolate(&self, path: &str) -> Audio {
        let mut recipe = Value::Table(RECIPE_TABLES[self.id].clone());
        let component = path.split('.').fold(&mut recipe, |value, key| match value {
            Value::Array(items) => &mut items[key.parse::<usize>().unwrap()],
            _ => value
                .as_table_mut()
                .unwrap()
                .entry(key)
                .or_insert(Table::new().into()),
        });
        component
            .as_table_mut()
            .unwrap()
            .insert("gain_db".into(), f64::NEG_INFINITY.into());
        let muted = render_sound(&recipe.try_into().unwrap(), &self.parameters).unwrap();
        let pairs = self.render_clip().samples.into_iter().zip(muted.samples);
        Audio::new(pairs.map(|(full, muted)| full - muted).collect())
    }

    /// Returns the onset of the component at `path` in each beat, in ms from that beat's S1.
    pub fn measure_onsets_ms(&self, path: &str) -> Vec<f32> {
        let beats = self.isolate(path).split_beats(&self.get_schedule());
        beats
            .iter()
            .map(|beat| beat.measure_span_ms().start)
            .collect()
    }

    /// Returns the time from the onset of one component to that of another in each beat.
    pub fn measure_delays_ms(&self, from_path: &str, to_path: &str) -> Vec<f32> {
        let pairs = self
            .measure_onsets_ms(from_path)
            .into_iter()
            .zip(self.measure_onsets_ms(to_path));
        pairs.map(|(from_ms, to_ms)| to_ms - from_ms).collect()
    }

    pub fn list_labels(&self) -> Vec<String> {
        let mut labels: Vec<String> = self
            .render_clip()
            .annotations
            .into_iter()
            .map(|annotation| annotation.label)
            .collect();
        labels.sort();
        labels.dedup();
        labels
    }
}

impl fmt::Display for Sound {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        write!(formatter, "{} with {:?}", self.id, self.parameters)
    }
}
