from statistics import median

from hypothesis import given, settings
from hypothesis import strategies as st

from jaras.preparation.suggestions import calculate_suggestion
from tests.support.client import read_json

SUGGESTION_INPUTS = st.fixed_dictionaries(
    {
        "default_minutes": st.integers(5, 120),
        "busy_minutes": st.integers(0, 60),
        "preparing_count": st.integers(0, 200),
        "sample_count": st.integers(0, 50),
        "median_minutes": st.floats(-75, 200),
    }
)


@given(SUGGESTION_INPUTS)
def test_suggestion_is_the_smallest_step_that_covers_its_parts(inputs):
    suggestion = calculate_suggestion(**inputs)

    total = suggestion.base_minutes + suggestion.load_minutes + suggestion.busy_minutes
    assert suggestion.minutes == next((step for step in range(5, 120, 5) if step >= total), 120)


@given(SUGGESTION_INPUTS)
def test_base_is_at_least_five_minutes(inputs):
    assert calculate_suggestion(**inputs).base_minutes >= 5


@given(
    SUGGESTION_INPUTS,
    st.sampled_from(["busy_minutes", "preparing_count", "median_minutes"]),
    st.integers(1, 30),
)
def test_larger_input_never_lowers_the_suggestion(inputs, name, increment):
    increased = calculate_suggestion(**inputs | {name: inputs[name] + increment})

    assert increased.minutes >= calculate_suggestion(**inputs).minutes


@settings(max_examples=20)
@given(
    net_minutes=st.lists(st.integers(5, 120), min_size=5, max_size=50),
    load_minutes=st.integers(0, 15),
    busy_minutes=st.integers(0, 60),
)
def test_past_load_and_busy_minutes_do_not_change_the_base(
    server, owner, insert_orders, net_minutes, load_minutes, busy_minutes
):
    server.execute_sql("DELETE FROM orders")
    actual_minutes = [minutes + load_minutes + busy_minutes for minutes in net_minutes]
    insert_orders(actual_minutes, load_minutes=load_minutes, busy_minutes=busy_minutes)

    suggestion = read_json(owner.get(f"{owner.store_path}/prep-suggestions"))["small"]

    assert abs(suggestion["baseMinutes"] - median(net_minutes)) <= 0.5
