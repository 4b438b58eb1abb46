//! Resolves every reference in the committed sound content.

use std::collections::HashSet;
use std::fs;
use std::path::Path;
use std::sync::LazyLock;

use bellside_server::sounds::{Catalog, CatalogSound, ManikinSex};
use synthesis::Site;

static CATALOG: LazyLock<Catalog> = LazyLock::new(|| Catalog::load(Path::new("content")).unwrap());

fn list_recordings() -> impl Iterator<Item = &'static CatalogSound> {
    CATALOG
        .sounds
        .values()
        .filter(|sound| sound.get_recording().is_some())
}

#[test]
fn every_referenced_sound_is_simulated() {
    let compared_ids = CATALOG
        .sounds
        .values()
        .flat_map(|sound| &sound.entry.confused_with);
    let finding_ids =
        list_recordings().flat_map(|sound| &sound.get_recording().unwrap().manifest.finding_ids);
    let echo_sound_ids = CATALOG
        .echo_loops
        .values()
        .flat_map(|echo_loop| &echo_loop.sound_ids);
    let excluded_ids = CATALOG.exclusion_groups.iter().flatten();

    for id in compared_ids
        .chain(finding_ids)
        .chain(echo_sound_ids)
        .chain(excluded_ids)
    {
        let simulation = CATALOG.get_sound(id).and_then(CatalogSound::get_simulation);
        assert!(simulation.is_some(), "{id} is not a simulated sound");
    }
}

#[test]
fn every_highlighted_structure_is_in_its_diagram() {
    for sound in CATALOG.sounds.values() {
        let anatomy = &sound.entry.anatomy;
        let svg = fs::read_to_string(anatomy.diagram.get_path(Path::new("content"))).unwrap();

        assert!(
            !anatomy.structure_ids.is_empty(),
            "{} highlights nothing",
            sound.id
        );
        for id in &anatomy.structure_ids {
            assert!(
                svg.contains(&format!(r#"id="{id}""#)),
                "{} highlights {id}",
                sound.id
            );
        }
    }
}

#[test]
fn every_recipe_has_a_sound() {
    let recipe_count = fs::read_dir("content/recipes").unwrap().count();

    assert_eq!(
        CATALOG.sounds.len() - list_recordings().count(),
        recipe_count
    );
}

#[test]
fn every_recipe_has_its_sounds_category() {
    for sound in CATALOG.sounds.values() {
        if let Some(simulation) = sound.get_simulation() {
            assert_eq!(
                simulation.recipe.category, sound.entry.category,
                "{}",
                sound.id
            );
        }
    }
}

#[test]
fn both_manikins_have_every_site() {
    for sex in [ManikinSex::Male, ManikinSex::Female] {
        let sites = CATALOG.sites.iter().filter(|site| site.manikin_sex == sex);
        let site_ids: HashSet<Site> = sites.map(|site| site.id).collect();

        assert_eq!(site_ids, Site::ALL.iter().copied().collect());
    }
}

#[test]
fn every_placement_target_is_shown_with_its_sounds_category() {
    let is_eligible = |sound: &&CatalogSound| {
        sound
            .get_simulation()
            .is_some_and(|simulation| simulation.placement_eligible)
    };
    for sound in CATALOG.sounds.values().filter(is_eligible) {
        for site in CATALOG
            .sites
            .iter()
            .filter(|site| sound.list_sites().contains(&site.id))
        {
            assert!(
                site.categories.contains(&sound.entry.category),
                "{} at {}",
                sound.id,
                site.id
            );
        }
    }
}

#[test]
fn every_recording_joins_a_group_of_simulated_sounds() {
    let simulated_sounds = CATALOG.list_playable_sounds(&HashSet::new());
    let groups: HashSet<_> = simulated_sounds
        .iter()
        .map(|sound| (sound.entry.category, &sound.entry.group))
        .collect();

    for CatalogSound { id, entry, .. } in list_recordings() {
        assert!(
            groups.contains(&(entry.category, &entry.group)),
            "{id} is in {}",
            entry.group
        );
    }
}

#[test]
fn recording_with_several_clips_has_a_distinct_site_for_each() {
    for sound in list_recordings() {
        let clip_count = sound.get_recording().unwrap().manifest.clips.len();
        let site_count = sound.list_sites().into_iter().collect::<HashSet<_>>().len();

        assert!(clip_count == 1 || clip_count == site_count, "{}", sound.id);
    }
}

#[test]
fn one_real_murmur_and_one_real_wheeze_are_free() {
    let free_titles: Vec<&str> = list_recordings()
        .filter(|sound| !sound.entry.premium)
        .map(|sound| sound.entry.title.as_str())
        .collect();

    assert_eq!(
        free_titles,
        [
            "Holosystolic murmur, harsh, grade 2",
            "Wheeze, 6-year-old boy"
        ]
    );
}

#[test]
fn titles_are_unique() {
    let mut titles = HashSet::new();

    for sound in CATALOG.sounds.values() {
        assert!(
            titles.insert(&sound.entry.title),
            "{} repeats a title",
            sound.id
        );
    }
}
