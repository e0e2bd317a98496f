package testserver

import (
	"encoding/json"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/samber/lo"

	"tallylight/server/api"
)

var (
	contract       = lo.Must(openapi3.NewLoader().LoadFromData(api.Spec))
	contractRouter = lo.Must(gorillamux.NewRouter(contract))
)

func init() {
	openapi3filter.RegisterBodyDecoder("application/vnd.apple.mpegurl", openapi3filter.PlainBodyDecoder)
}

func validateResponse(request *http.Request, response Response) error {
	route, _, err := contractRouter.FindRoute(request)
	if err != nil {
		// A request that matches no operation must get an error.
		return validateJSON(contract.Components.Schemas["Error"], response.Body)
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}

func validateJSON(schema *openapi3.SchemaRef, encoded []byte) error {
	var value any
	if err := json.Unmarshal(encoded, &value); err != nil {
		return err
	}
	return schema.Value.VisitJSON(value)
}
