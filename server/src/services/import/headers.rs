//! The column headers that the importer recognises.

use crate::{
    dto::import::{ColumnRole, ImportKind},
    services::stations::names::{split_words, to_name_key},
};

/// Each role with the name keys of its headers, separated by spaces, the most specific first.
type HeaderTable = [(ColumnRole, &'static str)];

const PROVINCE_HEADERS: &str =
    "province provincename provname prov provincecode provcode provinsie";

const STATION_HEADERS: &HeaderTable = &[
    (
        ColumnRole::Name,
        "stationname policestationname policestation station facilityname name compntnm facility",
    ),
    (ColumnRole::Province, PROVINCE_HEADERS),
    (
        ColumnRole::Latitude,
        "latitude lat gpslatitude gpslat locationy ycoordinate ycoord y",
    ),
    (
        ColumnRole::Longitude,
        "longitude lng lon long gpslongitude gpslong locationx xcoordinate xcoord x",
    ),
    (
        ColumnRole::Address,
        "physicaladdress streetaddress address physical street postaladdress postal",
    ),
    (ColumnRole::Town, "suburb town city towncity citytown"),
    (
        ColumnRole::Phones,
        "phones phone phonenumber phonenumbers phoneno telephone telephonenumber telephoneno \
        tel telno contactnumber contactnumbers contactno landline cell cellphone mobile",
    ),
    (ColumnRole::Kind, "kind facilitytype stationtype type"),
    (
        ColumnRole::Hours,
        "hours openinghours operatinghours officehours",
    ),
    (ColumnRole::Services, "services servicesoffered"),
    (
        ColumnRole::VictimSupport,
        "hasvictimsupport victimsupport victimsupportroom victimfriendlyroom victimfriendly vfr",
    ),
];

const STATS_HEADERS: &HeaderTable = &[
    (
        ColumnRole::Level,
        "regionlevel complevel componentlevel geolevel geographylevel level",
    ),
    (
        ColumnRole::Region,
        "station stationname policestation policestationname sapsstation \
        precinct precinctname policeprecinct \
        component compntnm region regionname geography geo area name location",
    ),
    (ColumnRole::Province, PROVINCE_HEADERS),
    (
        ColumnRole::Category,
        "subcategory crimesubcategory offence offense crime crimetype typeofcrime \
        offencetype crimecategory offencecategory category",
    ),
    (
        ColumnRole::Period,
        "period reportingperiod financialyear fiscalyear finyear fy year years",
    ),
    (ColumnRole::Quarter, "quarter qtr financialquarter"),
    (
        ColumnRole::Count,
        "count counts crimecount incidents incidentcount cases numberofcases \
        numberofcrimes numberofincidents reportedcases recordedcrimes crimes value total",
    ),
];

/// Words that mark a numeric column as something other than the counts of a crime category.
const NON_CATEGORY_WORDS: &str = "id sid fid objectid code no nr number index row unnamed column x y \
    lat latitude lng lon long longitude population pop households area size density rank position \
    placement total sum all average mean rate ratio per percent percentage pct share change diff \
    difference year month quarter date ward district cluster municipality province station";

fn get_header_table(kind: ImportKind) -> &'static HeaderTable {
    match kind {
        ImportKind::Stations => STATION_HEADERS,
        ImportKind::Stats => STATS_HEADERS,
    }
}

/// Returns the role that `header` names and the rank of that name, 0 being the most specific.
pub fn find_header_role(kind: ImportKind, header: &str) -> Option<(ColumnRole, usize)> {
    let key = to_name_key(header);
    get_header_table(kind).iter().find_map(|&(role, names)| {
        // Repeated columns are numbered: "Phone 1", "Phone 2".
        let key = key
            .trim_end_matches(|character: char| role.is_repeatable() && character.is_ascii_digit());
        Some((role, names.split(' ').position(|name| name == key)?))
    })
}

pub fn is_known_header(header: &str) -> bool {
    [ImportKind::Stations, ImportKind::Stats]
        .into_iter()
        .any(|kind| find_header_role(kind, header).is_some())
}

pub fn can_name_category(header: &str) -> bool {
    let words = split_words(header);
    let is_excluded = NON_CATEGORY_WORDS
        .split(' ')
        .any(|excluded| words.iter().any(|word| word == excluded));
    header.contains(char::is_alphabetic) && !header.contains('%') && !is_excluded
}
