from landfall.application import create_api

OPENAPI = create_api().openapi()
OPERATIONS = {
    operation["operationId"]: (method, path, operation)
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


def list_inputs(operation_id):
    """Return the location (path, query, header or body) and name of each input."""
    _, _, operation = OPERATIONS[operation_id]
    inputs = [(parameter["in"], parameter["name"]) for parameter in operation.get("parameters", [])]
    for content in operation.get("requestBody", {}).get("content", {}).values():
        schema = OPENAPI["components"]["schemas"][content["schema"]["$ref"].rpartition("/")[2]]
        inputs += [("body", name) for name in schema["properties"]]
    return inputs
